const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const canvasKitPromise = initializeCanvasKit();

/** React Native's environment plus CanvasKit, which Skia draws with outside a phone. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
