import { minutesSince, toIso } from "@/engine/core/time";
import {
  isTooOldToFile,
  pirepFields,
  type FilingOutcome,
  type PirepFiling,
} from "@/engine/weather/pirepEncoding";
import { FeedError, type Backend } from "@/server/backend";

/** How far a device's clock may run ahead. */
const MOST_AHEAD_MIN = 10;
/** Under the app's own 10 s, so that it hears the outcome. */
const TIMEOUT_MS = 8_000;
const NEVER_CONNECTED = ["ECONNREFUSED", "ENOTFOUND", "EAI_AGAIN", "ENETUNREACH", "EHOSTUNREACH"];

/** "later" is for a report that has certainly not been taken, and may be sent again. */
export type FilingResult = FilingOutcome | "later";

function formOf({ content, observedAt }: PirepFiling, nowMs: number): URLSearchParams {
  const fields = pirepFields(content, observedAt);
  const entries = Object.entries({
    pirepLocation1: fields.OV,
    pirepTime: toIso(Date.parse(observedAt)),
    filingTime: toIso(nowMs),
    flightLevel: String(Number(fields.FL)),
    aircraftType: fields.TP,
    skyCover: fields.SK,
    visibility: fields.WX,
    airTemperature: fields.TA,
    turbulence: fields.TB,
    icing: fields.IC,
    remarks: fields.RM,
  });
  return new URLSearchParams(entries.filter((entry): entry is [string, string] => entry[1] !== undefined));
}

function resultOfError(error: unknown): FilingResult {
  if (!(error instanceof FeedError)) {
    const { cause } = error as { cause?: { code?: string } };
    return NEVER_CONNECTED.includes(cause?.code ?? "") ? "later" : "unconfirmed";
  }
  // Without a status, our own request budget held it back.
  if (error.status === undefined || error.status === 429 || error.status === 503) return "later";
  if (error.status === 401 || error.status === 403) return "no-account";
  return error.status < 500 ? "refused" : "unconfirmed";
}

/** Files one report with the operator's account. Only the service's own yes counts as submitted. */
export async function fileWithFlightService(backend: Backend, filing: PirepFiling): Promise<FilingResult> {
  const { FLIGHT_SERVICE_USER: user, FLIGHT_SERVICE_PASSWORD: password } = backend.settings;
  const nowMs = backend.nowMs();
  if (!user || !password) return "no-account";
  if (isTooOldToFile(filing.observedAt, nowMs)) return "too-old";
  if (minutesSince(filing.observedAt, nowMs) < -MOST_AHEAD_MIN) return "refused";
  try {
    const reply = await backend.ask("flightService", "/rest/util/submitPirep", {
      method: "POST",
      headers: { Authorization: `Basic ${Buffer.from(`${user}:${password}`).toString("base64")}` },
      body: formOf(filing, nowMs),
      timeoutMs: TIMEOUT_MS,
    });
    const { returnStatus } = JSON.parse(reply.toString()) as { returnStatus?: unknown };
    return returnStatus === true ? "submitted" : returnStatus === false ? "refused" : "unconfirmed";
  } catch (error) {
    const result = resultOfError(error);
    backend.log(
      `flightService: ${error instanceof FeedError ? error.message : "no readable reply"} (${result})`,
    );
    return result;
  }
}
