import type { ReactElement } from "react";
import { Page } from "@/components/common/Page";
import { AlertAreaRow } from "@/components/settings/AlertAreaRow";
import { Note } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import { Type } from "@/components/ui/Type";
import { placeId, placeTitle } from "@/engine/airports/places";
import { MAX_AREAS_PER_DEVICE } from "@/engine/core/storms";
import { pickPlace } from "@/hooks/places/pickPlace";
import {
  addAlertArea,
  askForNotifications,
  changeAlerts,
  openNotificationSettings,
  retryAlertAreas,
  sendSampleWarning,
  useAlertAreas,
  type PushProblem,
} from "@/hooks/weather/useAlertAreas";
import { useFavorites } from "@/hooks/places/useFavorites";
import { useWeatherSource } from "@/hooks/shell/useSettings";

const PROBLEMS: Record<PushProblem, string> = {
  unreachable: "The server could not be reached.",
  "not-offered": "This server is not set up to send alerts to this kind of device.",
  "no-token": "This device's push service did not answer.",
  refused: "The server did not accept the change.",
};
const UNSUPPORTED =
  "This browser cannot receive notifications. It needs an https address, and on an iPhone the app has to be on the home screen.";

async function addPlace(): Promise<void> {
  const picked = await pickPlace({ title: "Add an Alert Area" });
  if (picked) await addAlertArea(picked);
}

export default function AlertsScreen(): ReactElement {
  const { areas, permission, problem } = useAlertAreas();
  const { sample } = useWeatherSource();
  const favorites = useFavorites();
  const blocked = permission === "denied" || permission === "unsupported";
  const full = areas.length >= MAX_AREAS_PER_DEVICE;
  const unsaved = areas.filter((area) => !favorites.some((favorite) => placeId(favorite) === area.placeId));
  const firstActive = areas.find(({ wanted, registered }) => wanted && registered);

  return (
    <Page title="Weather Alerts">
      {permission === "unsupported" ? <Type tone="caution">{UNSUPPORTED}</Type> : null}
      {permission === "denied" ? (
        <>
          <Type tone="caution">
            Notifications are off for this app, so no alert can reach you.
            {openNotificationSettings
              ? ""
              : " Allow them in the browser's site settings, beside the address."}
          </Type>
          {openNotificationSettings ? (
            <TextAction role="link" title="Open Settings" onPress={openNotificationSettings} />
          ) : null}
        </>
      ) : null}
      {permission === "undecided" && areas.length > 0 ? (
        <TextAction title="Allow Notifications" tone="caution" onPress={askForNotifications} />
      ) : null}
      {problem ? (
        <TextAction
          size="body"
          tone="caution"
          title={PROBLEMS[problem]}
          detail="It is tried again at each launch. Press to try now."
          onPress={retryAlertAreas}
        />
      ) : null}

      <Section caption="Alert Areas">
        {favorites.map((favorite) => {
          const area = areas.find((each) => each.placeId === placeId(favorite));
          return (
            <AlertAreaRow
              key={favorite.id}
              name={placeTitle(favorite)}
              area={area}
              blocked={blocked || (full && !area)}
              onSwitchOn={() => addAlertArea(favorite)}
            />
          );
        })}
        {unsaved.map((area) => (
          <AlertAreaRow
            key={area.id}
            name={area.name}
            area={area}
            blocked={blocked}
            onSwitchOn={() => changeAlerts(area.id, { wanted: true })}
          />
        ))}
        <TextAction
          size="row"
          title="Add an airport or place"
          detail={full ? `A device can have ${MAX_AREAS_PER_DEVICE} areas.` : undefined}
          disabled={blocked || full}
          onPress={addPlace}
        />
      </Section>

      <Section>
        {sample && firstActive && !blocked ? (
          <TextAction
            size="row"
            title="Send a Sample Warning"
            onPress={() => sendSampleWarning(firstActive)}
          />
        ) : null}
        {sample ? <Note tone="caution" text="Areas set under sample weather get no real warnings." /> : null}
        <Note text="National Weather Service warnings and watches, for the United States. The server keeps each area, to about a kilometer, and this device's push token, and nothing else. A push can be late or lost, so keep another way to be warned." />
      </Section>
    </Page>
  );
}
