// Exports the Android and iOS JavaScript bundles, which catches imports that only the web accepts.
import { runExpo } from './workspace.mjs';

// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runExpo(['export', '--platform', 'android', '--platform', 'ios', '--output-dir', 'dist/phones', ...bytecode]);
