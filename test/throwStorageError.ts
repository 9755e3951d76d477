export { throwStorageError } from "@/test/storageFaults";
