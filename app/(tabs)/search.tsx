import type { ReactElement } from "react";
import { Page } from "@/components/common/Page";

export default function SearchScreen(): ReactElement {
  return <Page title="Search">{null}</Page>;
}
