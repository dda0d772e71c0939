/** Evaluates each module on first use instead of at launch. Imports without a name stay eager. */
exports.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
