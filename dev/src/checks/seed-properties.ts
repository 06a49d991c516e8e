import fc from 'fast-check';

// One seed makes every run the same; PROPERTY_SEED explores further.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1200) });
