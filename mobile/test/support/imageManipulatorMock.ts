export const SaveFormat = { JPEG: 'jpeg' };

/** Records resizing and "saves" to the source file, so that an upload sends a real image. */
export const ImageManipulator = {
  manipulate: jest.fn((uri: string) => {
    const size = { width: 1024, height: 1024 };
    const image = { ...size, saveAsync: async () => ({ uri, ...size }), release: jest.fn() };
    return {
      resize: jest.fn().mockReturnThis(),
      renderAsync: async () => image,
      release: jest.fn(),
    };
  }),
};
