// The phone's adapters against Expo's own JavaScript, with its in-memory file system and stand-ins for native code.
import UPNG from "@pdf-lib/upng";
import { File, Paths } from "expo-file-system";
import * as picker from "expo-image-picker";
import { Platform } from "react-native";
import { createMediaPorts } from "@/platform/mediaPorts";
import { renditions } from "@/services/photos/renditions";
import { cutNextWrite } from "../support/nearlyFullDisk";

jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));
jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));
const { manipulate } = jest.requireMock("expo-image-manipulator").ImageManipulator;

const identity = { userId: "user", companyId: "company" };
const { files, images, sources, transfers } = createMediaPorts(identity);
const bytes = Uint8Array.from([1, 2, 3]);

function cached(name, contents) {
  const file = new File(Paths.cache, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(contents);
  return file;
}

afterEach(() => (jest.restoreAllMocks(), files.eraseAll()));

describe("files", () => {
  it("keeps them in the documents folder, under relative paths, with no temp file left", async () => {
    await files.write("photos/a.jpg", Uint8Array.from([9]));
    await files.write("photos/a.jpg", bytes);

    expect(await files.list("photos")).toEqual(["photos/a.jpg"]);
    expect([...(await files.read("photos/a.jpg"))]).toEqual([1, 2, 3]);
    expect(await files.uriOf("photos/a.jpg")).toContain(Paths.document.uri);
    await files.remove("photos/a.jpg");
    expect([await files.read("photos/a.jpg"), await files.uriOf("photos/a.jpg")]).toEqual([undefined, undefined]);
  });

  it("says that the phone is full when a write is cut short in silence, and keeps nothing", async () => {
    cutNextWrite(2);
    await expect(files.write("photos/a.jpg", bytes)).rejects.toMatchObject({ code: "storage_full" });
    expect(await files.list("photos")).toEqual([]);
  });

  it("shows one user's files to no other, and erases them as a whole", async () => {
    const other = createMediaPorts({ ...identity, userId: "other" }).files;
    await files.write("photos/mine.jpg", bytes);
    await other.write("photos/theirs.jpg", bytes);
    await files.eraseAll();
    expect([await files.list("photos"), await other.list("photos")]).toEqual([[], ["photos/theirs.jpg"]]);
  });

  it("erases the copies of reports that were shared or saved too", async () => {
    const copy = cached("shared-reports/Sample Client - Drying report.pdf", bytes);
    await files.eraseAll();
    expect(copy.exists).toBe(false);
  });

  it("uploads from disk, with progress, and gives back a refusal as a reply", async () => {
    await files.write("photos/a.jpg", bytes);
    const upload = jest.spyOn(File.prototype, "upload").mockImplementation(async (_url, { onProgress }) => {
      onProgress({ bytesSent: 1, totalBytes: 4 });
      return { status: 410, body: "gone", headers: {} };
    });
    const request = { url: "https://api.example.com/photos/a", method: "PUT", headers: { authorization: "Bearer t" } };
    const options = { signal: new AbortController().signal, onProgress: jest.fn() };

    expect(await transfers.upload(request, "photos/a.jpg", options)).toEqual({ status: 410, text: "gone" });
    expect(upload.mock.contexts[0].uri).toBe(await files.uriOf("photos/a.jpg"));
    expect(upload.mock.calls[0]).toMatchObject([
      request.url,
      { httpMethod: "PUT", sessionType: "foreground", headers: request.headers },
    ]);
    expect(options.onProgress).toHaveBeenCalledWith(0.25);
  });
});

describe("images", () => {
  /** An image of one colour. Its "JPEG" is that colour's three bytes, black where transparent, as on Android, and an ending. */
  function fakeCodec(size, original) {
    const held = new Set();
    const hold = (parts) => {
      const object = { ...parts, release: () => held.delete(object) };
      held.add(object);
      return object;
    };
    const colourIn = (source) => {
      if (!source.startsWith("data:")) return original;
      const png = Uint8Array.from(Buffer.from(source.split(",")[1], "base64"));
      return [...new Uint8Array(UPNG.toRGBA8(UPNG.decode(png.buffer))[0]).subarray(0, 4)];
    };
    manipulate.mockImplementation((source) => {
      const colour = source.colour ?? colourIn(source);
      let { width, height } = source.colour ? source : size;
      async function saveAsync({ format }) {
        const pixels = Uint8Array.from({ length: 64 * 64 * 4 }, (_, at) => colour[at % 4]);
        const jpeg = [...colour.slice(0, 3).map((value) => (value * colour[3]) / 255), 0xff, 0xd9];
        const contents = format === "png" ? UPNG.encode([pixels.buffer], 64, 64, 0) : jpeg;
        return { uri: cached(`saved.${format}`, new Uint8Array(contents)).uri, width, height };
      }
      const context = hold({
        resize: (to) => (({ width, height } = to), context),
        renderAsync: async () => hold({ colour, width, height, saveAsync }),
      });
      return context;
    });
    return held;
  }

  async function renderPhoto(uri) {
    const image = await images.decode(uri);
    return image.render(renditions.photo).finally(image.release);
  }

  it.each([
    [
      { width: 3024, height: 4032 },
      { width: 1536, height: 2048 },
    ],
    [
      { width: 640, height: 480 },
      { width: 640, height: 480 },
    ],
  ])("renders %o at %o, and frees every bitmap and cached copy", async (size, expected) => {
    const held = fakeCodec(size, [10, 20, 30, 255]);
    expect(await renderPhoto("file:///picked.heic")).toMatchObject(expected);
    expect(held.size).toBe(0);
    expect(new File(Paths.cache, "saved.jpeg").exists).toBe(false);
  });

  it.each([
    ["transparent", [0, 0, 0, 0], [255, 255, 255]],
    ["half-transparent red", [255, 0, 0, 128], [255, 127, 127]],
    ["opaque", [10, 20, 30, 255], [10, 20, 30]],
  ])("puts a %s PNG on white", async (_, colour, expected) => {
    const held = fakeCodec({ width: 64, height: 64 }, colour);
    expect([...(await renderPhoto("file:///plan.png")).bytes.subarray(0, 3)]).toEqual(expected);
    expect(held.size).toBe(0);
  });

  it.each(["photo", "logo"])("refuses a %s that the encoder could not finish writing", async (kind) => {
    fakeCodec({ width: 64, height: 64 }, [10, 20, 30, 255]);
    const image = await images.decode("file:///picked.jpg");
    cutNextWrite(4);
    await expect(image.render(renditions[kind])).rejects.toMatchObject({ code: "storage_full" });
  });

  it("peeks at a short file, and tells a purged one from an empty one", async () => {
    expect([...(await images.peek(cached("short.jpg", bytes).uri))]).toEqual([1, 2, 3]);
    expect(await images.peek(cached("empty.jpg", new Uint8Array()).uri)).toHaveLength(0);
    expect(await images.peek(new File(Paths.cache, "purged.jpg").uri)).toBeUndefined();
  });
});

describe("the camera and the library", () => {
  const exif = { DateTimeOriginal: "2026:03:14 09:30:00", OffsetTimeOriginal: 7, GPSLatitude: 41.9 };
  const result = { canceled: false, assets: [{ uri: "file:///a.jpg", fileName: "a.jpg", exif }] };
  const expected = [{ uri: "file:///a.jpg", name: "a.jpg", exifTime: exif.DateTimeOriginal }];

  it("picks many without decoding them, and keeps only the time of the EXIF", async () => {
    picker.launchImageLibraryAsync.mockResolvedValue(result);
    expect(await sources.pickFromLibrary({ many: true })).toEqual(expected);
    expect(picker.launchImageLibraryAsync.mock.lastCall).toMatchObject([{ allowsMultipleSelection: true, quality: 1 }]);
  });

  it.each([
    [result, expected],
    [null, []],
    [{ canceled: true, assets: null }, []],
    [{ code: "ERR_CAMERA", message: "It failed" }, []],
  ])("takes the library's choice that Android kept for a killed app (%#)", async (pending, taken) => {
    picker.getPendingResultAsync.mockResolvedValue(pending);
    expect(await sources.takeInterrupted("library", 0)).toEqual(taken);
  });

  it("on iOS answers only once the picker has slid away, so that a sheet can open", async () => {
    jest.useFakeTimers();
    picker.launchCameraAsync.mockResolvedValue(result);
    const answered = jest.fn();
    void sources.takePhoto().then(answered);
    await jest.advanceTimersByTimeAsync(400);
    expect(answered).toHaveBeenCalledTimes(Platform.OS === "ios" ? 0 : 1);
    await jest.runAllTimersAsync();
    expect(answered).toHaveBeenCalledWith(expected);
    jest.useRealTimers();
  });

  it("explains a camera that fails", async () => {
    picker.launchCameraAsync.mockRejectedValue(new Error("Camera not available on simulator"));
    await expect(sources.takePhoto()).rejects.toThrow("use the library");
  });

  it("says so when the picker has no room for its copy", async () => {
    picker.launchImageLibraryAsync.mockRejectedValue(new Error("write failed: ENOSPC (No space left on device)"));
    await expect(sources.pickFromLibrary({ many: true })).rejects.toMatchObject({ code: "storage_full" });
  });

  it("deletes the picker's own copy and never anyone else's file", () => {
    const [copy, foreign] = [cached("ImagePicker/a.jpg", bytes), cached("DCIM/a.jpg", bytes)];
    for (const { uri } of [copy, foreign]) sources.release({ uri, name: "a.jpg" });
    expect([copy.exists, foreign.exists]).toEqual([false, true]);
  });
});
