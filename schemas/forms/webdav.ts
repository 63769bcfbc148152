import { object, string, type InferType } from "yup";

const LOOPBACK = /^(localhost|127\.0\.0\.1|\[::1\])$/;

function toUrl(address: string): URL | null {
  try {
    return new URL(address);
  } catch {
    return null;
  }
}

function addressProblem(address: string): string | null {
  const url = toUrl(address);
  if (!url || !/^https?:$/.test(url.protocol) || /\s/.test(url.host))
    return "Enter the WebDAV address that your cloud gives, starting with https://.";
  if (url.protocol === "http:" && !LOOPBACK.test(url.hostname))
    return "Use an https:// address. With http:// anyone on the way could read your password.";
  if (url.username || url.password) return "Put the user name and password in the fields below.";
  if (url.search || url.hash) return "This looks like a web page. Enter the WebDAV address instead.";
  return null;
}

export const webdavForm = object({
  address: string()
    .trim()
    .transform((typed: string) => (!typed || typed.includes("://") ? typed : `https://${typed}`))
    .defined()
    .test((address, { createError }) => {
      const message = addressProblem(address);
      return message === null || createError({ message });
    }),
  username: string().trim().required("Enter your user name."),
  password: string().required("Enter your password."),
});
export type WebdavAccount = InferType<typeof webdavForm>;
