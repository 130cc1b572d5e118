const { TestEnvironment } = require('jest-environment-node');

// An emulator closes an idle connection after 5 s. If module loading blocks the event loop for that
// long, Node reuses the closed connection and the request fails.
function fetchWithoutKeepAlive(input, init) {
  const headers = new Headers(init?.headers);
  headers.set('Connection', 'close');
  return fetch(input, { ...init, headers });
}

module.exports = class EmulatorEnvironment extends TestEnvironment {
  handleTestEvent(event) {
    // `setup` follows jest-expo's setup files, which replace `fetch` with a native module stub.
    if (event.name === 'setup') this.global.fetch = fetchWithoutKeepAlive;
  }
};
