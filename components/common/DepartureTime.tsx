import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Choices } from "@/components/ui/Choices";
import { Field } from "@/components/ui/Field";
import { Reading } from "@/components/ui/Reading";
import { Row } from "@/components/ui/Row";
import { TextAction } from "@/components/ui/TextAction";
import { DAY_MS, MINUTE_MS, toIso } from "@/engine/core/time";
import type { Route } from "@/engine/core/trips";
import { useAirport } from "@/hooks/places/useAirports";
import { useNow } from "@/hooks/useNow";
import { clockText, localAndZuluText, weekdayText, zoneText } from "@/utils/localTime";
import { readTypedTime, wallDayMs, type ClockKind } from "@/utils/typedTime";

const DAYS_OFFERED = 7;

interface DepartureTimeProps {
  route: Route;
  onChange(route: Route): void;
}

/** The departure in the airport's time and in Zulu. A press opens its editor in place. */
export function DepartureTime({ route, onChange }: DepartureTimeProps): ReactElement {
  const nowMs = useNow();
  const timeZone = useAirport(route.waypoints[0]?.ident ?? "")?.timeZone ?? "UTC";
  const [editing, setEditing] = useState(false);
  const timeMs = route.leaveNow ? nowMs : Date.parse(route.departureTime);
  const when = localAndZuluText(timeMs, timeZone, nowMs);

  function choose(chosenMs: number | "now"): void {
    setEditing(false);
    onChange({
      ...route,
      leaveNow: chosenMs === "now",
      departureTime: toIso(chosenMs === "now" ? nowMs : chosenMs),
    });
  }

  return (
    <View>
      <Reading
        caption="Leave"
        size="row"
        value={route.leaveNow ? `Now, ${when}` : when}
        onPress={() => setEditing(!editing)}
      />
      {editing ? (
        <TimeEditor startMs={Math.max(timeMs, nowMs)} timeZone={timeZone} onChoose={choose} />
      ) : null}
    </View>
  );
}

interface TimeEditorProps {
  startMs: number;
  timeZone: string;
  onChoose(timeMs: number | "now"): void;
}

function TimeEditor({ startMs, timeZone, onChoose }: TimeEditorProps): ReactElement {
  const nowMs = useNow();
  const [clock, setClock] = useState<ClockKind>("local");
  const [dayMs, setDayMs] = useState(wallDayMs(startMs, timeZone));
  const [typed, setTyped] = useState("");
  const [error, setError] = useState<string | null>(null);
  const shownTime = clockText(startMs, clock === "zulu" ? "UTC" : timeZone);
  const read = readTypedTime(typed.trim() || shownTime, { clock, dayMs, timeZone });
  const days = Array.from({ length: DAYS_OFFERED }, (_, index) => {
    const value = wallDayMs(nowMs, timeZone) + index * DAY_MS;
    return { value, title: index === 0 ? "Today" : weekdayText(value, "UTC") };
  });

  function submit(): void {
    if ("error" in read) setError(read.error);
    else if (read.timeMs < nowMs - MINUTE_MS)
      setError("That time has passed. Choose a later time or another day.");
    else onChoose(read.timeMs);
  }

  return (
    <View>
      <Field
        caption="Departure Time"
        keypad="figures"
        autoFocus
        placeholder={shownTime}
        value={typed}
        error={error}
        hint={
          "timeMs" in read ? localAndZuluText(read.timeMs, timeZone, nowMs) : "As 14:30, 2:30 pm or 2030Z"
        }
        onChange={(text) => {
          setTyped(text);
          setError(null);
        }}
        onSubmit={submit}
      />
      <Choices<ClockKind>
        caption="Clock"
        options={[
          { value: "local", title: `Local (${zoneText(startMs, timeZone)})` },
          { value: "zulu", title: "Zulu" },
        ]}
        value={clock}
        onChange={setClock}
      />
      <Choices
        caption="Day at the Airport"
        size="body"
        options={days}
        value={dayMs}
        onChange={(value) => {
          setDayMs(value);
          setError(null);
        }}
      />
      <Row>
        <TextAction title="Set Time" onPress={submit} />
        <TextAction title="Leave Now" onPress={() => onChoose("now")} />
      </Row>
    </View>
  );
}
