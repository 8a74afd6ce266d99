import {sendConcurrently} from './support/sendConcurrently';
import {createClient, setUpBackend} from './support/suiteBackend';
import {buildWrongCode} from './support/TestClient';

setUpBackend();

let owner;
let code;

beforeEach(async () => {
  owner = createClient();
  code = await owner.obtainCode();
});

function createClientAtNewAddress() {
  return createClient({email: owner.email});
}

function sendWrongCodes(client, attemptCount) {
  return sendConcurrently(attemptCount, () =>
    client.verifyCode(buildWrongCode(code)),
  );
}

describe('after a change of client address', () => {
  it('accepts the code', async () => {
    expect((await createClientAtNewAddress().verifyCode(code)).status).toBe(
      200,
    );
  });

  it('accepts a resent code at the first address', async () => {
    const resentCode = await createClientAtNewAddress().obtainCode();

    expect((await owner.verifyCode(resentCode)).status).toBe(200);
  });

  it('accepts the code from only one of 8 addresses', async () => {
    const statusCounts = await sendConcurrently(8, () =>
      createClientAtNewAddress().verifyCode(code),
    );

    expect(statusCounts).toEqual({200: 1, 401: 7});
  });
});

describe('a stranger', () => {
  it("does not replace the owner's code by requesting one", async () => {
    await createClientAtNewAddress().obtainCode();

    expect((await createClientAtNewAddress().verifyCode(code)).status).toBe(
      200,
    );
  });

  it("does not exhaust the owner's attempts at a new address", async () => {
    await sendWrongCodes(createClientAtNewAddress(), 20);
    const movedOwner = createClientAtNewAddress();
    await sendWrongCodes(movedOwner, 4);

    expect((await movedOwner.verifyCode(code)).status).toBe(200);
  });

  it("has 5 attempts at the owner's code", async () => {
    const stranger = createClientAtNewAddress();
    await sendWrongCodes(stranger, 5);

    expect((await stranger.verifyCode(code)).status).toBe(401);
  });

  it('gains no attempts from another IPv6 address of the same subnet', async () => {
    const stranger = createClientAtNewAddress();
    const address = stranger.address.replace(/1$/, '2');
    await sendWrongCodes(stranger.cloneWith({address}), 5);

    expect((await stranger.verifyCode(code)).status).toBe(401);
  });

  it('uses one of 10 verifications for each code that a guess is compared with', async () => {
    await sendConcurrently(4, () => createClientAtNewAddress().requestCode());
    const stranger = createClientAtNewAddress();
    await sendWrongCodes(stranger, 2);

    expect((await stranger.verifyCode(code)).status).toBe(429);
  });
});
