import { setPackServerFault } from '../../dev/packServer';
import { CONTROL_PATH } from '../../dev/packServer/control';
import { createHarness } from './packHarness';

test('the control URL sets and clears a fault, and lists the requests', async () => {
  const { manifestUrl } = (await createHarness()).server;
  await setPackServerFault(manifestUrl, { kind: 'refuse', target: 'manifest', status: 429 });
  expect((await fetch(manifestUrl)).status).toBe(429);
  await setPackServerFault(manifestUrl, null);
  expect((await fetch(manifestUrl)).status).toBe(200);
  expect(await (await fetch(new URL(CONTROL_PATH, manifestUrl))).json()).toEqual({
    fault: null,
    requestPaths: ['/manifest.json', '/manifest.json'],
  });
});

test.each(['{', '{"kind":"unknown"}'])('the control URL rejects the body %s', async (body) => {
  const { manifestUrl } = (await createHarness()).server;
  const response = await fetch(new URL(CONTROL_PATH, manifestUrl), { method: 'POST', body });
  expect(response.status).toBe(400);
});

test('error responses allow cross-origin reads', async () => {
  const { manifestUrl } = (await createHarness()).server;
  const response = await fetch(new URL('unknown.zip', manifestUrl));
  expect(response.status).toBe(404);
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
});
