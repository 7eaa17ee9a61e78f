import { EBGaramond_400Regular } from '@expo-google-fonts/eb-garamond/400Regular';
import { EBGaramond_400Regular_Italic } from '@expo-google-fonts/eb-garamond/400Regular_Italic';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { Asset } from 'expo-asset';
import { loadAsync } from 'expo-font';

import { fontFamily, type PaperFonts } from '@/domain/documents/page/html';
import { type Face, FACES } from '@/domain/documents/type/measure';

import { readFont } from './device';

const FILES: Record<Face, number> = {
  serif: EBGaramond_400Regular,
  italic: EBGaramond_400Regular_Italic,
  sans: SourceSans3_400Regular,
  bold: SourceSans3_600SemiBold,
};

async function loadFace(face: Face): Promise<[Face, string]> {
  const [source] = await Promise.all([
    readFont(Asset.fromModule(FILES[face])),
    loadAsync(fontFamily(face), FILES[face]),
  ]);
  return [face, source];
}

let loading: Promise<PaperFonts> | undefined;

/** Reads the print fonts for inlining in documents, and registers them for the preview. A failure is tried again. */
export function loadPaperFonts(): Promise<PaperFonts> {
  return (loading ??= Promise.all(FACES.map(loadFace)).then(
    (faces) => Object.fromEntries(faces) as PaperFonts,
    (error) => {
      loading = undefined;
      throw error;
    },
  ));
}
