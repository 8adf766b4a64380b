// A page init script. It logs an error for each WebGL 2 call that expo-gl does not implement on a
// phone, as listed in expo-gl's common/EXWebGLMethods*.cpp.
(() => {
  const prototype = WebGL2RenderingContext.prototype;

  // Before expo/expo#51572, expo-gl's WebGL 2 context was also an instance of the WebGL 1 class.
  Object.setPrototypeOf(prototype, WebGLRenderingContext.prototype);

  const UNIMPLEMENTED_METHODS = [
    'clientWaitSync',
    'compressedTexImage2D',
    'compressedTexImage3D',
    'compressedTexSubImage2D',
    'compressedTexSubImage3D',
    'deleteSync',
    'fenceSync',
    'getActiveUniformBlockParameter',
    'getBufferSubData',
    'getFramebufferAttachmentParameter',
    'getRenderbufferParameter',
    'getSyncParameter',
    'getTexParameter',
    'getUniform',
    'getVertexAttrib',
    'getVertexAttribOffset',
    'isSync',
    'renderbufferStorageMultisample',
    'waitSync',
  ];
  const PIXEL_STORE_PARAMETERS = [prototype.UNPACK_FLIP_Y_WEBGL, prototype.UNPACK_ALIGNMENT];

  function guardMethod(methodName, isSupportedCall) {
    const originalMethod = prototype[methodName];
    prototype[methodName] = function (...parameters) {
      if (!isSupportedCall(parameters)) {
        console.error(`expo-gl does not implement this call of gl.${methodName}`);
      }
      return originalMethod.apply(this, parameters);
    };
  }

  UNIMPLEMENTED_METHODS.forEach(methodName => guardMethod(methodName, () => false));
  guardMethod('pixelStorei', ([name]) => PIXEL_STORE_PARAMETERS.includes(name));
  // expo-gl ignores srcOffset and length.
  guardMethod('bufferSubData', parameters => parameters.length === 3);
})();
