import type { ReactElement } from "react";
import { Reading } from "@/components/ui/Reading";
import { TextAction } from "@/components/ui/TextAction";
import { placeTitle } from "@/engine/airports/places";
import { pickPlace } from "@/hooks/places/pickPlace";
import { refocusScreen, useFocusPlace } from "@/hooks/places/useFocusPlace";

interface PlaceRowProps {
  caption?: string;
  airportsOnly?: boolean;
}

/** Shows the screen's focus place, and changes it when pressed. */
export function PlaceRow({
  airportsOnly,
  caption = airportsOnly ? "Airport" : "Place",
}: PlaceRowProps): ReactElement {
  const place = useFocusPlace();
  async function change(): Promise<void> {
    const picked = await pickPlace({
      title: airportsOnly ? "Choose an Airport" : "Choose a Place",
      airportsOnly,
    });
    if (picked) refocusScreen(picked);
  }
  return place ? (
    <Reading caption={caption} value={placeTitle(place)} size="row" onPress={change} />
  ) : (
    <TextAction title="Add an airport or place" size="row" onPress={change} />
  );
}
