import { Pressable, TextInput, type TextInputProps, View } from "react-native";
import { Text } from "./text.tsx";
import { usePalette } from "./theme.ts";
import { SPACE, TOUCH_TARGET, TYPE } from "./tokens.ts";

const box = { minHeight: TOUCH_TARGET, paddingHorizontal: 12, borderWidth: 1 };

interface ButtonProps {
  label: string;
  onPress(): unknown;
  filled?: boolean;
  disabled?: boolean;
}

export function Button({ label, onPress, filled, disabled }: ButtonProps) {
  const { accent } = usePalette();
  const look = { borderColor: accent, backgroundColor: filled ? accent : undefined };
  return (
    <Pressable
      role="button"
      onPress={onPress}
      disabled={disabled}
      style={({ pressed }) => [
        box,
        look,
        {
          alignSelf: "flex-start",
          justifyContent: "center",
          opacity: pressed || disabled ? 0.6 : 1,
        },
      ]}
    >
      <Text tone={filled ? "surface" : "accent"} style={{ fontWeight: "600" }}>
        {label}
      </Text>
    </Pressable>
  );
}

export function Field({
  label,
  error,
  ...input
}: TextInputProps & { label: string; error?: string }) {
  const { surface, ink, muted, critical } = usePalette();
  return (
    <View style={{ gap: SPACE.s / 2 }}>
      <Text type="legend" tone="muted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        {...input}
        style={[
          box,
          TYPE.body,
          { backgroundColor: surface, color: ink, borderColor: error ? critical : muted },
        ]}
      />
      {error ? (
        <Text role="alert" tone="critical">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
