import { webdavForm } from "./webdav";

const check = (address) => webdavForm.validateSync({ address, username: " pilot ", password: " p " });

test("an address is taken as people type it, and a password exactly", () => {
  expect(check(" cloud.example.org/dav ")).toEqual({
    address: "https://cloud.example.org/dav",
    username: "pilot",
    password: " p ",
  });
  expect(check("http://127.0.0.1:8081").address).toBe("http://127.0.0.1:8081");
});

test.each([
  ["", /Enter the WebDAV address/],
  ["my cloud", /Enter the WebDAV address/],
  ["ftp://cloud.example.org", /Enter the WebDAV address/],
  ["http://cloud.example.org", /Use an https/],
  ["https://pilot:secret@cloud.example.org", /fields below/],
  ["https://cloud.example.org/apps/files/?dir=/", /web page/],
])("%j is refused with its cause", (address, message) => expect(() => check(address)).toThrow(message));
