module.exports = "SvgDrawing";
