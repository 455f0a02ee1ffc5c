// Builds the phone's engine before any test's clock is running.
export { buildPhoneEngine as default } from '../../phone-dsp/build';
