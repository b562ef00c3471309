from enum import StrEnum


class CodePage(StrEnum):
    """The legacy encodings of CSV files, by their Python codec names."""

    WESTERN = "windows-1252"
    CENTRAL_EUROPEAN = "windows-1250"
    TURKISH = "windows-1254"
    MAC_ROMAN = "mac-roman"
    HEBREW = "windows-1255"
    CYRILLIC = "windows-1251"
    GREEK = "windows-1253"
    BALTIC = "windows-1257"
    ARABIC = "windows-1256"
    ISO_CENTRAL_EUROPEAN = "iso-8859-2"
    DOS_WESTERN = "cp850"
    JAPANESE = "cp932"
    KOREAN = "cp949"
    SIMPLIFIED_CHINESE = "gb18030"
    TRADITIONAL_CHINESE = "big5hkscs"
