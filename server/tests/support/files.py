from io import BytesIO

from fpdf import FPDF
from PIL import Image


def build_pdf(*page_texts):
    document = FPDF()
    document.set_font("Helvetica")
    for page_text in page_texts:
        document.add_page()
        document.write(text=page_text)
    return bytes(document.output())


def build_image(image_format="PNG", size=(64, 64), color="teal"):
    output = BytesIO()
    Image.new("RGB", size, color).save(output, image_format)
    return output.getvalue()
