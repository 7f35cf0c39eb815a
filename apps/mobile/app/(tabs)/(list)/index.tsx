import { useWindowDimensions } from "react-native";
import { DomainList } from "../../../src/features/domains/domain-list.tsx";
import { WIDE_FROM } from "../../../src/ui/tokens.ts";

export default function Index() {
  // On a wide screen the layout keeps the list beside every route.
  return useWindowDimensions().width < WIDE_FROM && <DomainList />;
}
