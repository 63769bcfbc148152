import { router } from "expo-router";
import type { ReactElement } from "react";
import { JudgedPage } from "@/components/routes/advisor/JudgedPage";
import { NavLogTable } from "@/components/routes/advisor/NavLogTable";
import { Message, Note } from "@/components/ui/Message";
import { TextAction } from "@/components/ui/TextAction";
import { NAV_LOG_COLUMNS } from "@/utils/trips/navLogTable";

const KEY = NAV_LOG_COLUMNS.map(({ code, name }) => `${code}: ${name}`).join(". ");

export default function NavLogScreen(): ReactElement {
  return (
    <JudgedPage title="Nav Log">
      {({ route, question, assessment }) =>
        assessment.legs.length === 0 ? (
          <Message text="A local flight has no legs. Add a second point to the route." />
        ) : (
          <>
            <NavLogTable legs={assessment.legs} />
            <Note text={`${KEY}. A plus is to the right.`} />
            {assessment.assumptions.map((line) => (
              <Note key={line} tone="caution" text={line} />
            ))}
            {question.aircraft ? null : (
              <TextAction
                title="Choose an Aircraft"
                detail="For its speed and fuel"
                onPress={() => router.push(`/routes/${route.id}/plan`)}
              />
            )}
          </>
        )
      }
    </JudgedPage>
  );
}
