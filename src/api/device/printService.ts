import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import type { PrintService } from "../services";

export const printService: PrintService = {
  // Android ignores the `margins` option, and iOS might apply it on top of CSS margins.
  needsCssMargins: Platform.OS === "android",

  async renderPdf(html, { widthPt, heightPt, marginPt }) {
    const { uri } = await printToFileAsync({
      html,
      width: widthPt,
      height: heightPt,
      margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
      // Without it, Android's system font size scales the PDF and breaks the pagination.
      textZoom: 100,
    });
    const temporaryFile = new File(uri);
    const bytes = await temporaryFile.bytes();
    temporaryFile.delete();
    return bytes;
  },
};
