export { ArSurface } from './ArSurface';
export { PracticeControls } from './PracticeControls';
