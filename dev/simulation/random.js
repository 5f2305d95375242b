const {createHash} = require('node:crypto');

/** Returns a generator whose sequence depends only on `seed`, a string. */
const createRandom = seed => {
  let drawCount = 0;

  /** Both bounds are inclusive. */
  const drawInteger = (min, max) => {
    drawCount += 1;
    const value = createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE();
    return min + (value % (max - min + 1));
  };

  return {
    drawInteger,
    drawBoolean: probability => drawInteger(1, 1000) <= probability * 1000,
    /** Returns undefined for an empty array. */
    drawElement: values => values[drawInteger(0, Math.max(values.length - 1, 0))],
    forkRandom: name => createRandom(`${seed}/${name}`),

    /**
     * Returns a function that draws the keys of `weights` without replacement, and starts again when
     * none is left. A short run therefore meets the rare keys too.
     */
    createSampler(weights) {
      let remainingKeys = [];
      return () => {
        if (remainingKeys.length === 0) {
          remainingKeys = Object.entries(weights).flatMap(([key, count]) => Array(count).fill(key));
        }
        return remainingKeys.splice(drawInteger(0, remainingKeys.length - 1), 1)[0];
      };
    },
  };
};

module.exports = {createRandom};
