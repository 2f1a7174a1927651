/** Starts recording, and returns a function that lists each request whole. */
export function recordTraffic(page) {
  const requests = [];
  page.on('request', request => requests.push(request));
  page.on('websocket', socket => {
    throw new Error(`The app opened a socket to ${socket.url()}`);
  });
  return () =>
    Promise.all(
      requests.map(async request => ({
        url: request.url(),
        method: request.method(),
        headers: await request.allHeaders(),
        body: request.postData(),
      })),
    );
}

/** The points' coordinates that stand in the text, rounded or cut to ten metres or finer. */
export function tracesOf(points, text) {
  const numbers = (text.match(/\d+\.\d{4,}/g) ?? []).map(Number);
  return points
    .flatMap(({lat, lon}) => [lat, lon])
    .filter(degrees =>
      numbers.some(number => Math.abs(number - Math.abs(degrees)) < 1e-4),
    );
}
