import * as yup from "yup";

/** Blank keeps the build's own server. A bare host name is taken as HTTPS. */
export const backendAddressForm = yup.object({
  address: yup
    .string()
    .defined()
    .transform((typed: string) => {
      const address = typed.trim().replace(/\/+$/, "");
      return address === "" || address.includes("://") ? address : `https://${address}`;
    })
    .matches(/^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i, {
      message: "Enter an address such as https://weather.example.org.",
      excludeEmptyString: true,
    }),
});
