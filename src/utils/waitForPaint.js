export const waitForTask = () => new Promise(resolve => setTimeout(resolve));

/** Resolves once React has rendered its pending updates, and a frame has shown them. */
export const waitForPaint = async () => {
  await waitForTask();
  await new Promise(requestAnimationFrame);
  await waitForTask();
};
