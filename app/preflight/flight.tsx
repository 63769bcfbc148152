import { Redirect, router } from "expo-router";
import type { ReactElement } from "react";
import { FormActions } from "@/components/common/FormActions";
import { goBack, Page } from "@/components/common/Page";
import { RULES } from "@/components/routes/editing/LegFields";
import { Choices } from "@/components/ui/Choices";
import { Field } from "@/components/ui/Field";
import { TextAction } from "@/components/ui/TextAction";
import { useForm } from "@/hooks/useForm";
import { saveGoNoGoTrip, useGoNoGoTrip } from "@/hooks/trips/useGoNoGoTrip";
import { quickFlightForm } from "@/schemas/forms/quickFlight";

export default function QuickFlightScreen(): ReactElement {
  const route = useGoNoGoTrip();
  const form = useForm("quick-flight", quickFlightForm, {
    rules: String(route?.rules),
    cruiseTasKt: String(route?.cruiseTasKt ?? ""),
    cruiseAltFt: String(route?.cruiseAltFt ?? ""),
    durationMin: String(route?.durationMin ?? ""),
  });
  if (!route) return <Redirect href="/preflight/go-no-go" />;

  const local = route.waypoints.length === 1;
  return (
    <Page title="The Flight">
      <Choices<string>
        caption="Rules"
        options={RULES}
        value={form.typed.rules}
        onChange={(rules) => form.change({ rules })}
      />
      {local ? (
        <Field
          caption="Duration"
          unit="min"
          keypad="number"
          hint="Blank judges the takeoff alone."
          {...form.field("durationMin")}
        />
      ) : null}
      {local || route.aircraftId ? null : (
        <Field
          caption="True Airspeed"
          unit="kt"
          keypad="number"
          hint="Blank assumes 110 kt."
          {...form.field("cruiseTasKt")}
        />
      )}
      <Field
        caption="Cruise Altitude"
        unit="ft"
        keypad="number"
        hint="Above sea level. Altitude rules and cloud at cruise are judged once you choose one."
        {...form.field("cruiseAltFt")}
      />
      <FormActions
        form={form}
        onSave={(flight) => {
          saveGoNoGoTrip({
            ...route,
            rules: flight.rules,
            cruiseTasKt: flight.cruiseTasKt,
            durationMin: flight.durationMin,
            cruiseAltFt: flight.cruiseAltFt ?? null,
          });
          goBack();
        }}
      />
      <TextAction
        title="Aircraft and Fuel"
        detail="With a profile, fuel and weight are judged too"
        onPress={() => router.replace(`/routes/${route.id}/plan`)}
      />
    </Page>
  );
}
