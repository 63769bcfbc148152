export interface Closure {
  airportClosed: boolean;
  /** Runway ends with two digits, such as "04" and "22L". */
  closedRunways: string[];
  /** The airport or a runway is closed in part, to some aircraft, or in words that we cannot read. */
  unreadableClosure: boolean;
}

const CLOSED = String.raw`(?:CLSD|CLOSED|NOT AVBL|U/S|UNUSABLE)\b`;
const END = String.raw`\d{1,2}[LCRWUG]?\b`;
const RUNWAY = String.raw`(?:RWYS?|RUNWAYS?) ?`;
const AIRPORT = String.raw`(?:AD AP|AD|AP|ARPT|AERODROME|AIRPORT|(?:AD )?(?:AP )?ALL ${RUNWAY}|RWY ALL)`;
const IS = String.raw` ?(?:IS |ARE |WILL BE |TEMPO |TEMPORARILY )*`;

const SAYS_CLOSED = /CLSD|\bCLOSED|\bCLOSURE/;
const WHOLE_AIRPORT = new RegExp(`^${AIRPORT}${IS}${CLOSED}(.*)`);
const WHOLE_RUNWAYS = new RegExp(
  `^(${RUNWAY}${END}(?:(?: ?[/,-] ?| AND )(?:${RUNWAY})?${END})*)${IS}${CLOSED}(.*)`,
);
const NAMES_LANDING_AREA = /\b(?:RWYS?|RUNWAYS?|AD|AP|ARPT|AERODROME|AIRPORT)(?![A-Z])/;
/** A notice about one of these names a runway only as a landmark. */
const OTHER_SUBJECT =
  /^(?:TWYS?|TAXIWAYS?|TXL|TAXILANE|APRON|APN|RAMP|STANDS?|OBST|NAV|COM|SVC|AIRSPACE|IAP|SID|STAR|ODP|ROUTE|CHART|SPECIAL|SECURITY|VFP|DVA|ILS|HELIPAD)\b/;
const LEADING_LOCATION = /^(?!RWY|ALL )(?:[A-Z\d]{3,4} )(?=(?:RWY|AD|TWY|APRON|OBST|NAV|COM|SVC|AIRSPACE)\b)/;

/** What may follow CLSD while it is still closed to a light airplane that wants to take off or land. */
const FOR_EVERYONE =
  /^(?:$|\(?(?:DUE|FOR (?:MAINT|WIP|CONST|REPAIR|SNOW|WORK)|WIP|MAINT|CONST)|(?:TO|FOR) ALL (?:ACFT|TFC|TRAFFIC|OPS)$|(?:TO|FOR) (?:LDG|TKOF)(?: AND |\/)(?:LDG|TKOF)$|EXC)/;
const EXCEPTS_SMALL_AIRCRAFT_OR_HOURS =
  /\bEXC.*(?:WINGSPAN|LESS|BLW|BELOW|UNDER|LBS|SMALL|LIGHT|SINGLE|PISTON|\bGA\b|VFR|DAY|SR-|\d{4}-\d{4})/;

const closesToUs = (rest: string): boolean =>
  FOR_EVERYONE.test(rest.trim()) && !EXCEPTS_SMALL_AIRCRAFT_OR_HOURS.test(rest);

/** What a notice's text closes while it is in effect. The text comes without its schedule. */
export function readClosure(text: string): Closure {
  const closure: Closure = { airportClosed: false, closedRunways: [], unreadableClosure: false };
  const notice = text.toUpperCase().replace(/\s+/g, " ").trim();

  const body = OTHER_SUBJECT.test(notice) ? notice : notice.replace(LEADING_LOCATION, "");
  const aboutSomethingElse = OTHER_SUBJECT.test(body);
  for (const sentence of body.split(/[.;](?: |$)/)) {
    const airport = WHOLE_AIRPORT.exec(sentence);
    const runways = WHOLE_RUNWAYS.exec(sentence);
    if (airport && closesToUs(airport[1]!)) closure.airportClosed = true;
    else if (runways && closesToUs(runways[2]!))
      closure.closedRunways.push(
        ...runways[1]!.match(/\d+[A-Z]?/g)!.map((end) => end.replace(/^\d(?!\d)/, "0$&")),
      );
    else if (airport || runways) closure.unreadableClosure = true;
    else if (!aboutSomethingElse && SAYS_CLOSED.test(sentence) && NAMES_LANDING_AREA.test(body))
      closure.unreadableClosure = true;
  }
  return closure;
}
