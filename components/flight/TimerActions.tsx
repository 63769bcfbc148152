import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ConfirmedAction } from "@/components/ui/ConfirmedAction";
import { Row } from "@/components/ui/Row";
import { TextAction } from "@/components/ui/TextAction";
import type { Position } from "@/engine/core/geometry";
import { timedFigures } from "@/engine/navigation/timedFlight";
import type { LogEntry } from "@/engine/records/logbook/entry";
import { clearTimer, resumeTimer, startTimer, stopTimer } from "@/hooks/pilot/useFlightTimer";
import { localDate } from "@/hooks/pilot/useLogbook";
import type { FlightTimer } from "@/schemas/records/logbook";
import { SPACE } from "@/theme/sizes";

interface TimerActionsProps {
  timer: FlightTimer;
  flown: Pick<LogEntry, "aircraftId" | "from" | "to">;
  landingAt: Position | null | undefined;
}

export function TimerActions({
  timer: { startedAt, stoppedAt },
  flown,
  landingAt,
}: TimerActionsProps): ReactElement {
  if (!startedAt)
    return <TextAction size="figure" title="Start Timer" style={styles.large} onPress={startTimer} />;

  function stop(start: Date): void {
    const figures = timedFigures({ startMs: start.getTime(), stopMs: Date.now() }, landingAt);
    stopTimer({ date: localDate(start), ...flown, ...figures, picHr: 0, ifrHr: 0, remarks: "" });
  }
  if (!stoppedAt)
    return (
      <TextAction
        size="figure"
        title="Stop Timer"
        style={styles.large}
        onPress={() => stop(new Date(startedAt))}
      />
    );

  return (
    <>
      <TextAction
        size="figure"
        title="Log This Flight"
        style={styles.large}
        onPress={() => router.push("/logbook/timed")}
      />
      <Row>
        <TextAction title="Resume" onPress={resumeTimer} />
        <ConfirmedAction
          title="Reset"
          question="Reset the timer without logging this flight?"
          onConfirm={clearTimer}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ large: { paddingVertical: SPACE.medium } });
