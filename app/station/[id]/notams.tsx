import type { ReactElement } from "react";
import { NotamList } from "@/components/hazards/NotamList";
import { AirportPage } from "@/components/station/AirportPage";

export default function StationNotamsScreen(): ReactElement {
  return <AirportPage subject="NOTAMs">{(airport) => <NotamList airport={airport} />}</AirportPage>;
}
