export { SwipeFader, type SwipeFaderProps } from './SwipeFader';
