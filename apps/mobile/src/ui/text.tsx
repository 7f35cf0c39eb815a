import { Text as NativeText, type TextProps } from "react-native";
import { usePalette } from "./theme.ts";
import { type Palette, TYPE } from "./tokens.ts";

type Props = TextProps & { type?: keyof typeof TYPE; tone?: keyof Palette };

export function Text({ type = "body", tone = "ink", style, ...rest }: Props) {
  const color = usePalette()[tone];
  return (
    <NativeText
      {...rest}
      style={[TYPE[type], { color, fontVariant: ["tabular-nums"], flexShrink: 1 }, style]}
    />
  );
}
