import {
  createDecipheriv,
  createECDH,
  createPublicKey,
  generateKeyPairSync,
  hkdfSync,
  randomBytes,
  verify,
} from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import { createServer as createHttp2Server } from "node:http2";
import { tmpdir } from "node:os";
import { join } from "node:path";

const pem = (key) => key.export({ type: "pkcs8", format: "pem" });
const nowSeconds = () => Date.now() / 1000;

function must(condition, what) {
  if (!condition) throw new Error(what);
}

/** The header and claims of a JWT whose signature is good. */
function verifiedJwt(jwt, key, alg) {
  const [header, claims, signature] = jwt.split(".");
  const signed = Buffer.from(`${header}.${claims}`);
  must(
    verify("sha256", signed, { key, dsaEncoding: "ieee-p1363" }, Buffer.from(signature, "base64url")),
    "bad signature",
  );
  const fields = Object.assign(...[header, claims].map((part) => JSON.parse(Buffer.from(part, "base64url"))));
  must(fields.alg === alg, "wrong algorithm");
  return fields;
}

/** RFC 8291, as a browser does it. */
function decrypt(body, { ecdh, auth }) {
  const salt = body.subarray(0, 16);
  const senderKey = body.subarray(21, 21 + body[20]);
  const sealed = body.subarray(21 + body[20]);
  const info = Buffer.concat([Buffer.from("WebPush: info\0"), ecdh.getPublicKey(), senderKey]);
  const secret = Buffer.from(hkdfSync("sha256", ecdh.computeSecret(senderKey), auth, info, 32));
  const derive = (name, length) =>
    Buffer.from(hkdfSync("sha256", secret, salt, `Content-Encoding: ${name}\0`, length));
  const cipher = createDecipheriv("aes-128-gcm", derive("aes128gcm", 16), derive("nonce", 12));
  cipher.setAuthTag(sealed.subarray(-16));
  const padded = Buffer.concat([cipher.update(sealed.subarray(0, -16)), cipher.final()]);
  return JSON.parse(padded.subarray(0, padded.lastIndexOf(2)));
}

/**
 * Web Push, APNs and FCM on loopback, with new keys. Each takes only what is signed as its protocol
 * asks. `decide` may be replaced to answer "dead" or "busy", or never.
 */
export async function startPushReceivers() {
  const folder = mkdtempSync(join(tmpdir(), "push-"));
  const [vapid, apple] = [0, 1].map(() => generateKeyPairSync("ec", { namedCurve: "P-256" }));
  const google = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const accessToken = randomBytes(16).toString("hex");
  const browsers = new Map();
  const receivers = { folder, received: [], refused: [], decide: () => "accept" };

  async function take(platform, token, message, collapseKey, answers) {
    const decision = await receivers.decide({ platform, token });
    if (decision === "accept") receivers.received.push({ platform, token, message, collapseKey });
    return answers[decision];
  }

  function webPush({ url, headers }, body) {
    const [, jwt, key] = /^vapid t=(\S+), ?k=(\S+)$/.exec(headers.authorization);
    const claims = verifiedJwt(jwt, vapid.publicKey, "ES256");
    must(
      key === receivers.settings.VAPID_PUBLIC_KEY && claims.aud === origin && claims.exp > nowSeconds(),
      "bad claims",
    );
    must(
      headers["content-encoding"] === "aes128gcm" && headers.ttl > 0 && /^[\w-]{1,32}$/.test(headers.topic),
      "bad headers",
    );
    const browser = browsers.get(url);
    const { tag, ...message } = decrypt(body, browser);
    return take("web", browser.token, message, tag, { accept: [201], dead: [410], busy: [429] });
  }

  function apns({ url, headers }, body) {
    const claims = verifiedJwt(headers.authorization.replace("bearer ", ""), apple.publicKey, "ES256");
    must(
      claims.kid === "KEY1234567" &&
        claims.iss === "TEAM123456" &&
        Math.abs(claims.iat - nowSeconds()) < 3600,
      "bad claims",
    );
    must(
      headers["apns-topic"] === "org.gaweather.app" && headers["apns-push-type"] === "alert",
      "bad headers",
    );
    must(
      headers["apns-collapse-id"].length <= 64 && headers["apns-expiration"] > nowSeconds(),
      "bad headers",
    );
    const { aps, body: message } = JSON.parse(body);
    must(aps.alert.title === message.title, "nothing to show");
    return take("ios", url.replace("/3/device/", ""), message, headers["apns-collapse-id"], {
      accept: [200],
      dead: [410, { reason: "Unregistered" }],
      busy: [400, { reason: "BadDeviceToken" }],
    });
  }

  function signIn(body) {
    const form = new URLSearchParams(body.toString());
    const claims = verifiedJwt(form.get("assertion"), createPublicKey(google.privateKey), "RS256");
    must(form.get("grant_type") === "urn:ietf:params:oauth:grant-type:jwt-bearer", "bad grant");
    must(
      claims.aud === `${origin}/token` &&
        claims.scope.endsWith("/firebase.messaging") &&
        claims.exp > nowSeconds(),
      "bad claims",
    );
    return [200, { access_token: accessToken, expires_in: 3599 }];
  }

  function fcm({ url, headers }, body) {
    must(
      url === "/v1/projects/sample/messages:send" && headers.authorization === `Bearer ${accessToken}`,
      "not signed in",
    );
    const { token, data } = JSON.parse(body).message;
    must(
      data.title && data.message && Object.values(data).every((value) => typeof value === "string"),
      "bad data",
    );
    return take("android", token, JSON.parse(data.body), data.tag, {
      accept: [200, {}],
      dead: [404, { error: { details: [{ errorCode: "UNREGISTERED" }] } }],
      busy: [503, {}],
    });
  }

  const answerWith = (route) => async (request, response) => {
    try {
      const body = Buffer.concat(await request.toArray());
      must(body.length <= 4096, "too large");
      const [status, reply] = await route(request, body);
      response.writeHead(status).end(reply && JSON.stringify(reply));
    } catch (error) {
      receivers.refused.push(error.message);
      response.writeHead(403).end();
    }
  };
  const http = createServer(
    answerWith((request, body) =>
      request.url === "/token"
        ? signIn(body)
        : request.url.startsWith("/v1/")
          ? fcm(request, body)
          : webPush(request, body),
    ),
  );
  const sessions = [];
  const http2 = createHttp2Server(answerWith(apns)).on("session", (session) => sessions.push(session));
  const [origin, apnsOrigin] = await Promise.all(
    [http, http2].map(async (server) => {
      await once(server.listen(0, "127.0.0.1"), "listening");
      return `http://127.0.0.1:${server.address().port}`;
    }),
  );

  const account = {
    project_id: "sample",
    client_email: "push@example.org",
    private_key: pem(google.privateKey),
    token_uri: `${origin}/token`,
  };
  writeFileSync(join(folder, "account.json"), JSON.stringify(account));
  writeFileSync(join(folder, "apns.p8"), pem(apple.privateKey));

  return Object.assign(receivers, {
    settings: {
      DATA_DIR: join(folder, "data"),
      VAPID_SUBJECT: "mailto:push@example.org",
      VAPID_PUBLIC_KEY: vapid.publicKey
        .export({ type: "spki", format: "der" })
        .subarray(-65)
        .toString("base64url"),
      VAPID_PRIVATE_KEY: vapid.privateKey.export({ format: "jwk" }).d,
      WEB_PUSH_ORIGINS: origin,
      APNS_URL: apnsOrigin,
      APNS_KEY_FILE: join(folder, "apns.p8"),
      APNS_KEY_ID: "KEY1234567",
      APNS_TEAM_ID: "TEAM123456",
      APNS_TOPIC: "org.gaweather.app",
      FCM_URL: origin,
      FCM_SERVICE_ACCOUNT_FILE: join(folder, "account.json"),
    },
    newToken(platform) {
      if (platform !== "web") return randomBytes(platform === "ios" ? 32 : 70).toString("hex");
      const [ecdh, auth, path] = [createECDH("prime256v1"), randomBytes(16), `/web/${browsers.size}`];
      const keys = { p256dh: ecdh.generateKeys("base64url"), auth: auth.toString("base64url") };
      browsers.set(path, { ecdh, auth, token: JSON.stringify({ endpoint: origin + path, keys }) });
      return browsers.get(path).token;
    },
    close() {
      http.close().closeAllConnections();
      http2.close();
      sessions.forEach((session) => session.destroy());
      rmSync(folder, { recursive: true, force: true });
    },
  });
}
