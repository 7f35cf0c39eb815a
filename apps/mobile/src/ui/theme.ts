import { createContext, useContext } from "react";
import { PALETTES } from "./tokens.ts";

export const PaletteContext = createContext(PALETTES.light);

export const usePalette = () => useContext(PaletteContext);
