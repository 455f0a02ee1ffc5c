# Stops a release build whose backend is not reached over HTTPS. It reads the
# settings with react-native-config's own reader, so it sees what the app will.
require_relative '../../../../node_modules/react-native-config/ios/ReactNativeConfig/ReadDotEnv.rb'

exit if ENV['CONFIGURATION'] == 'Debug'

settings, = read_dot_env(File.expand_path('../..', __dir__))
api_url = settings.fetch('API_URL', '').strip
unless api_url.match?(%r{\Ahttps://[^/\s]\S*\z})
  abort "error: A release build needs an https API_URL in packages/client/.env, not '#{api_url}'."
end
