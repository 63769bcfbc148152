/** JSON under a name that Metro takes for an asset. On the web, importing it gives its URL. */
declare module "*.pack" {
  const url: string;
  export default url;
}
