import type { ReactElement } from "react";
import { View } from "react-native";
import { FeedState } from "@/components/common/FeedState";
import { Message, Note } from "@/components/ui/Message";
import { Reading } from "@/components/ui/Reading";
import { Type } from "@/components/ui/Type";
import type { Airport } from "@/engine/core/airports";
import type { Atis } from "@/engine/core/aviation";
import { isStale } from "@/engine/weather/staleness";
import { useNow } from "@/hooks/useNow";
import { useAtis } from "@/hooks/weather/useStation";
import { observedText } from "@/utils/weather/reportText";
import { joinReadings } from "@/utils/unitText";

const CAPTIONS = { combined: "ATIS", arrival: "Arrival ATIS", departure: "Departure ATIS" };

function Broadcast({ kind, letter, text, issuedAt }: Atis): ReactElement {
  const nowMs = useNow();
  const issue = { observedAt: issuedAt };
  const stale = issuedAt !== null && isStale(issue, nowMs);
  return (
    <View>
      <Reading
        caption={CAPTIONS[kind]}
        value={`Information ${letter}${stale ? ", stale" : ""}`}
        tone={stale ? "caution" : "ink"}
        detail={`Issued ${observedText(issue, nowMs)}`}
      />
      <Type selectable>{text}</Type>
    </View>
  );
}

export function AtisBroadcasts({ airport }: { airport: Airport }): ReactElement {
  const feed = useAtis(airport);
  const onRadio = airport.frequencies.filter(({ use }) => /ATIS|A[SW]OS/.test(use));
  return (
    <>
      {feed.data === null && feed.failure === "not-covered" ? (
        <Message text={`${airport.ident} has no D-ATIS. Only larger airports do.`} />
      ) : (
        <FeedState feed={feed} what="the D-ATIS">
          {(broadcasts) => broadcasts.map((atis) => <Broadcast key={atis.kind} {...atis} />)}
        </FeedState>
      )}
      {onRadio.length > 0 ? (
        <Note
          tone="ink"
          text={`On the radio: ${joinReadings(...onRadio.map(({ use, mhz }) => `${use} ${mhz}`))}`}
        />
      ) : null}
    </>
  );
}
