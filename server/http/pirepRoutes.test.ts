import { randomUUID } from "node:crypto";
import { createBackend } from "@/server/backend";
import { flightServiceStandIn } from "@/server/standin/flightService/routes";
import { pirepRoutes } from "./pirepRoutes";

const nowMs = () => Date.parse("2027-01-06T18:00:00Z");
const ACCOUNT = {
  FLIGHT_SERVICE_URL: "http://127.0.0.1/flightService",
  FLIGHT_SERVICE_USER: "ops",
  FLIGHT_SERVICE_PASSWORD: "pw",
};
const CONTENT = {
  location: "DSM090020",
  altitudeFt: 5500,
  aircraftType: "C172",
  type: "icing",
  intensity: "LGT",
  tempC: -4,
};
const report = (changes = {}) => ({
  id: randomUUID(),
  observedAt: "2027-01-06T17:40:00.000Z",
  sample: false,
  content: CONTENT,
  ...changes,
});

/** `answers` are given first; after them the stand-in answers. */
function setUp({ answers = [], ...options } = {}) {
  const standIn = flightServiceStandIn({ scenario: {}, nowMs });
  const sent = [];
  const fetch = (url, init) => {
    sent.push(Object.fromEntries(init.body));
    return answers.length > 0 ? answers.shift()() : standIn.request(url, init);
  };
  const routes = pirepRoutes(createBackend({ settings: ACCOUNT, nowMs, fetch, log() {}, ...options }));
  async function post(body) {
    const reply = await routes.request("/pireps", { method: "POST", body: JSON.stringify(body) });
    return reply.ok ? (await reply.json()).outcome : reply.status;
  }
  return { post, sent };
}

test("a report is filed once, with its original time, however often and at once it arrives", async () => {
  const { post, sent } = setUp();
  const filing = report();
  expect([...(await Promise.all([post(filing), post(filing)])), await post(filing)]).toEqual(
    Array(3).fill("submitted"),
  );
  expect(sent).toEqual([
    {
      pirepLocation1: "DSM090020",
      pirepTime: "2027-01-06T17:40:00.000Z",
      filingTime: "2027-01-06T18:00:00.000Z",
      flightLevel: "55",
      aircraftType: "C172",
      airTemperature: "M04",
      icing: "LGT",
    },
  ]);
});

test.each([
  ["says no", () => Response.json({ returnStatus: false }), "refused"],
  ["rejects the account", () => new Response("", { status: 401 }), "no-account"],
  ["answers with a web page", () => new Response("<html>"), "unconfirmed"],
  ["answers in another shape", () => Response.json({ ok: true }), "unconfirmed"],
  ["fails after taking it", () => new Response("", { status: 500 }), "unconfirmed"],
  ["times out", () => Promise.reject(new DOMException("", "TimeoutError")), "unconfirmed"],
])(
  "when Flight Service %s, the report is neither submitted nor sent again",
  async (_name, answer, outcome) => {
    const { post, sent } = setUp({ answers: [answer] });
    const filing = report();
    expect([await post(filing), await post(filing), sent.length]).toEqual([outcome, outcome, 1]);
  },
);

test("a report that never reached Flight Service is sent on the next try", async () => {
  const { post } = setUp({
    answers: [() => Promise.reject(new TypeError("", { cause: { code: "ECONNREFUSED" } }))],
  });
  const filing = report();
  expect([await post(filing), await post(filing)]).toEqual([503, "submitted"]);
});

test.each([
  ["no account", { settings: {} }, {}, "no-account"],
  ["over an hour old", {}, { observedAt: "2027-01-06T16:59:00.000Z" }, "too-old"],
  ["dated ahead", {}, { observedAt: "2027-01-06T19:00:00.000Z" }, "refused"],
  ["made on sample weather", {}, { sample: true }, 409],
  ["live, at a sample backend", { sample: { clockOffsetMs: 0 } }, {}, 409],
  ["no altitude", {}, { content: { ...CONTENT, altitudeFt: undefined } }, 400],
  ["an impossible date", {}, { observedAt: "2027-13-45T17:40:00.000Z" }, 400],
])("nothing is sent for: %s", async (_name, options, changes, answer) => {
  const { post, sent } = setUp(options);
  expect([await post(report(changes)), sent]).toEqual([answer, []]);
});

test("one caller files ten reports in a quarter hour, and can still ask after the first", async () => {
  const { post } = setUp();
  const filings = Array.from({ length: 11 }, () => report());
  const answers = [];
  for (const filing of [...filings, filings[0]]) answers.push(await post(filing));
  expect(answers).toEqual([...Array(10).fill("submitted"), 429, "submitted"]);
});
