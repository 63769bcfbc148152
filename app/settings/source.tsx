import type { ReactElement } from "react";
import { FormActions } from "@/components/common/FormActions";
import { Page } from "@/components/common/Page";
import { Field } from "@/components/ui/Field";
import { Note } from "@/components/ui/Message";
import { showNotice } from "@/components/ui/Notices";
import { Section } from "@/components/ui/Section";
import { TextAction } from "@/components/ui/TextAction";
import { useForm } from "@/hooks/useForm";
import { chooseBackendAddress, chooseSampleWeather, useWeatherSource } from "@/hooks/shell/useSettings";
import { backendAddressForm } from "@/schemas/forms/backendAddress";

export default function WeatherSourceScreen(): ReactElement {
  const { sample, sampleChosen, address } = useWeatherSource();
  const form = useForm("backend-address", backendAddressForm, { address });

  return (
    <Page title="Weather Source">
      {sample && !sampleChosen ? (
        <Note tone="caution" text="This server is a demonstration, and has no live weather." />
      ) : (
        <>
          <TextAction
            role="radio"
            title="Live Weather"
            detail="Government feeds, through the server below"
            selected={!sampleChosen}
            onPress={() => chooseSampleWeather(false)}
          />
          <TextAction
            role="radio"
            title="Sample Weather"
            detail="Invented, for trying the app"
            selected={sampleChosen}
            onPress={() => chooseSampleWeather(true)}
          />
        </>
      )}
      <Section>
        <Field
          caption="Server Address"
          keypad="url"
          hint="Leave it blank for the server that this app came with."
          {...form.field("address")}
        />
      </Section>
      <FormActions
        form={form}
        onSave={(checked) => {
          chooseBackendAddress(checked.address);
          showNotice("Server address changed");
        }}
      />
    </Page>
  );
}
