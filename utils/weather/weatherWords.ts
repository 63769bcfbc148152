const PHENOMENA: Record<string, string> = {
  DZ: "drizzle",
  RA: "rain",
  SN: "snow",
  SG: "snow grains",
  IC: "ice crystals",
  PL: "ice pellets",
  GR: "hail",
  GS: "small hail",
  UP: "unknown precipitation",
  BR: "mist",
  FG: "fog",
  FU: "smoke",
  VA: "volcanic ash",
  DU: "dust",
  SA: "sand",
  HZ: "haze",
  PY: "spray",
  PO: "dust whirls",
  SQ: "squalls",
  FC: "funnel cloud",
  SS: "sandstorm",
  DS: "dust storm",
};
const DESCRIPTORS: Record<string, string> = {
  MI: "shallow",
  PR: "partial",
  BC: "patchy",
  DR: "drifting",
  BL: "blowing",
  FZ: "freezing",
};

/** One weather group in lower case: "-TSRA" is "thunderstorm with light rain". */
export function weatherGroupWords(group: string): string {
  if (group === "+FC") return "tornado or waterspout";
  const codes: string[] = group.match(/[A-Z]{2}/g) ?? [];
  const phenomena = codes.flatMap((code) => PHENOMENA[code] ?? []).join(" and ");
  const strength = group.includes("+") ? "heavy" : group.includes("-") ? "light" : "";
  const described = [
    strength,
    ...codes.map((code) => DESCRIPTORS[code]),
    phenomena,
    codes.includes("SH") && "showers",
  ];
  const thunder = codes.includes("TS");
  return [
    ...(thunder && phenomena
      ? ["thunderstorm with", ...described]
      : [...described, thunder && "thunderstorm"]),
    codes.includes("VC") && "nearby",
  ]
    .filter(Boolean)
    .join(" ");
}
