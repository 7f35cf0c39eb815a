export { getItem, setItem } from "expo-secure-store";
