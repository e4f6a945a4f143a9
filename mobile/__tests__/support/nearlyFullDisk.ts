import { File } from "expo-file-system";

/** As FileSystemFile.kt does on Android: one write to the channel, whose count of bytes is not looked at. */
export function cutNextWrite(room) {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, "write").mockImplementationOnce(function (bytes) {
    write.call(this, bytes.subarray(0, room));
  });
}
