import { install } from "react-native-quick-crypto";

// Hermes lacks `crypto.getRandomValues`. @noble/curves looks for it once, when it is
// evaluated, and without it silently multiplies by the private key with no scalar blinding.
install();
