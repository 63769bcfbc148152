interface Upstream {
  /** The environment variable that replaces `url`. */
  setting: string;
  /** Null keeps the feed off until the operator names an address. */
  url: string | null;
  /** Our own cap, inside the provider's stated limit where there is one. */
  requestsPerMinute: number;
}

/** Every host that the backend reads from. */
export const UPSTREAMS = {
  awc: { setting: "AWC_URL", url: "https://aviationweather.gov", requestsPerMinute: 80 },
  nms: { setting: "NMS_URL", url: "https://api-nms.aim.faa.gov", requestsPerMinute: 55 },
  tfr: { setting: "TFR_URL", url: "https://tfr.faa.gov", requestsPerMinute: 300 },
  datis: { setting: "DATIS_URL", url: null, requestsPerMinute: 60 },
  flightService: {
    setting: "FLIGHT_SERVICE_URL",
    url: "https://lmfsweb.afss.com/Website",
    requestsPerMinute: 20,
  },
  nomads: { setting: "NOMADS_URL", url: "https://nomads.ncep.noaa.gov", requestsPerMinute: 90 },
  nbm: { setting: "NBM_URL", url: "https://noaa-nbm-grib2-pds.s3.amazonaws.com", requestsPerMinute: 60 },
  nws: { setting: "NWS_URL", url: "https://api.weather.gov", requestsPerMinute: 300 },
  airnow: { setting: "AIRNOW_URL", url: "https://files.airnowtech.org", requestsPerMinute: 10 },
  epa: { setting: "EPA_URL", url: "https://data.epa.gov", requestsPerMinute: 60 },
  spc: { setting: "SPC_URL", url: "https://www.spc.noaa.gov", requestsPerMinute: 60 },
  nwsMaps: { setting: "NWS_MAPS_URL", url: "https://mapservices.weather.noaa.gov", requestsPerMinute: 30 },
  radar: { setting: "RADAR_URL", url: "https://opengeo.ncep.noaa.gov", requestsPerMinute: 600 },
  stormTracks: { setting: "STORM_TRACKS_URL", url: "https://tgftp.nws.noaa.gov", requestsPerMinute: 60 },
} satisfies Record<string, Upstream>;

export type UpstreamName = keyof typeof UPSTREAMS;
