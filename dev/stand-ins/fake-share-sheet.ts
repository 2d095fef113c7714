import { createStore } from 'zustand/vanilla';

import type { ExportFile, ExportMimeType } from '@/platform/export-files';
import type { ShareSheet } from '@/platform/share-sheet';

import { readInMemoryFile } from './in-memory-export-file';

export interface SharedItem {
  /** `null` for shared text. */
  fileName: string | null;
  mimeType: ExportMimeType | 'text/plain';
  /** The content of a PDF is its HTML. */
  content: string;
}

export class FakeShareSheet implements ShareSheet {
  readonly store = createStore<{ item: SharedItem | null }>(() => ({ item: null }));

  shareFile = async (file: ExportFile): Promise<void> => {
    const { fileName, mimeType } = file;
    this.store.setState({ item: { fileName, mimeType, content: readInMemoryFile(file) } });
  };

  shareText = async (text: string): Promise<void> => {
    this.store.setState({ item: { fileName: null, mimeType: 'text/plain', content: text } });
  };

  getSharedItem = (): SharedItem | null => this.store.getState().item;

  closeSheet = (): void => this.store.setState({ item: null });
}
