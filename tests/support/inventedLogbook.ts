const AIRPORTS = ["KAMW", "KDSM", "KALO", "KIOW", "KDBQ", "KMCW", "KCID"];

/** A CSV logbook of two flights a day up to the end of 2026, each of 1.5 hours with one landing. */
export function inventedLogbook(count: number): string {
  const rows = Array.from({ length: count }, (_, index) => {
    const date = new Date(Date.UTC(2026, 11, 31 - Math.floor(index / 2))).toISOString().slice(0, 10);
    const [from, to] = [index, index * 3 + 1].map((turn) => AIRPORTS[turn % AIRPORTS.length]);
    return `${date},N000${index % 9}X,${from},${to},1.5,1:30,,0.2,1,,"Lesson ${index}: steep turns, stalls and short fields"`;
  });
  return ["Date,Aircraft,From,To,Total Time,PIC,Night,IFR,Day Landings,Night Landings,Remarks", ...rows].join(
    "\n",
  );
}
