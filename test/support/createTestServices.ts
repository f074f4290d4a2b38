import type { Services } from '@/services/services';

export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    fileExporter: {
      shareImage: jest.fn().mockResolvedValue(undefined),
      sharePdf: jest.fn().mockResolvedValue(undefined),
      deleteExportedFiles: jest.fn().mockResolvedValue(undefined),
    },
    ...overrides,
  };
}
