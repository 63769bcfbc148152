/** Noon in Iowa: daylight across the sample weather, whenever the tests run. */
export const SAMPLE_NOON = "2027-01-06T18:00:00Z";
