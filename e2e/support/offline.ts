const SERVER_PATHS = /\/(v1\/|health$)/;

/**
 * Cuts the app off from its server while its own files still load, so that `page.reload()` is a
 * cold start in airplane mode. Returns a function that restores the connection.
 */
export async function blockServer(page) {
  let isBlocked = true;
  await page.route(SERVER_PATHS, route => route.abort('internetdisconnected'));
  await page.routeWebSocket(SERVER_PATHS, socket =>
    isBlocked ? socket.close() : socket.connectToServer(),
  );
  return async () => {
    isBlocked = false;
    await page.unroute(SERVER_PATHS);
  };
}
