import { useLocalSearchParams } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { FeedState } from "@/components/common/FeedState";
import { Page } from "@/components/common/Page";
import { AdvisoryText } from "@/components/radar/AdvisoryText";
import { Message } from "@/components/ui/Message";
import { Section } from "@/components/ui/Section";
import { Type } from "@/components/ui/Type";
import { useAdvisoryText } from "@/hooks/weather/useAdvisoryText";
import { chooseSampleWeather, useWeatherSource } from "@/hooks/shell/useSettings";

const ENDED = "This is no longer listed: it has ended, been cancelled or been replaced.";

export default function AdvisoryScreen(): ReactElement {
  const { id, live } = useLocalSearchParams<{ id: string; live?: string }>();
  const { sampleChosen } = useWeatherSource();
  const { feed, push } = useAdvisoryText(id);

  // A real warning was tapped. Among the samples it would read as having ended.
  useEffect(() => {
    if (live && sampleChosen) chooseSampleWeather(false);
  }, [live, sampleChosen]);

  return (
    <Page title={id.startsWith("nws-") || push ? "Weather Alert" : "Advisory"}>
      {push && !feed?.data?.length ? (
        <>
          <Type size="action" tone="bad" role="heading" aria-level={2}>
            {push.title}
          </Type>
          <Section>
            <Type>{push.body}</Type>
          </Section>
        </>
      ) : null}
      {feed ? (
        <FeedState feed={feed} what="the text">
          {(advisories) =>
            advisories.length > 0 ? (
              advisories.map((advisory) => <AdvisoryText key={advisory.id} advisory={advisory} />)
            ) : (
              <Message text={ENDED} />
            )
          }
        </FeedState>
      ) : push ? null : (
        <Message text={ENDED} />
      )}
    </Page>
  );
}
