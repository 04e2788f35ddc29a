/** GradeTables in Skia's shading language. `picture` is fitted to `size`, and `tones` is at its own. */
export const PICTURE_SHADER = `
uniform shader picture;
uniform shader tones;
uniform float2 size;
uniform float2 shift;
uniform float saturation;
uniform float3 grey;
float4 tone(float code) { return tones.eval(float2(code * 255 + 0.5, 0.5)); }
half4 main(float2 place) {
  float3 code = picture.eval(place + shift * size).rgb;
  float3 toned = float3(tone(code.r).r, tone(code.g).g, tone(code.b).b);
  return half4(saturate(toned * saturation + dot(toned, grey)), 1);
}`;
