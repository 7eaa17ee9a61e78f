import { CrimsonPro_400Regular } from '@expo-google-fonts/crimson-pro/400Regular';
import { CrimsonPro_400Regular_Italic } from '@expo-google-fonts/crimson-pro/400Regular_Italic';
import { Jost_400Regular } from '@expo-google-fonts/jost/400Regular';
import { Jost_600SemiBold } from '@expo-google-fonts/jost/600SemiBold';
import { Asset } from 'expo-asset';
import { loadAsync } from 'expo-font';

import { fontFamily, type PaperFonts } from '@/domain/documents/page/html';
import { type Face, FACES } from '@/domain/documents/type/measure';

import { readFont } from './device';

const FILES: Record<Face, number> = {
  serif: CrimsonPro_400Regular,
  italic: CrimsonPro_400Regular_Italic,
  sans: Jost_400Regular,
  bold: Jost_600SemiBold,
};

async function loadFace(face: Face): Promise<[Face, string]> {
  const [source] = await Promise.all([
    readFont(Asset.fromModule(FILES[face])),
    loadAsync(fontFamily(face), FILES[face]),
  ]);
  return [face, source];
}

let fonts: PaperFonts | undefined;

/** Reads the print fonts for inlining in documents, and registers them for the theme swatches. */
export async function loadPaperFonts(): Promise<PaperFonts> {
  return (fonts ??= Object.fromEntries(await Promise.all(FACES.map(loadFace))) as PaperFonts);
}
