const Runtime = require('jest-runtime').default;

const isAppSource = (path) => !/[\\/](node_modules|contract[\\/]src|app[\\/]tests)[\\/]/.test(path);

/**
 * Makes `jest.resetModules()` forget the app's own modules only. The app can then be started
 * afresh in milliseconds, on the same React and the same stand-in phone.
 */
module.exports = class RestartableRuntime extends Runtime {
  resetModules() {
    const loaded = this._moduleRegistry;
    [...loaded.keys()].filter(isAppSource).forEach((path) => loaded.delete(path));
  }

  teardown() {
    super.resetModules();
    super.teardown();
  }
};
